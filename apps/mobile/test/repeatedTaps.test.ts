import { fireEvent, screen } from '@testing-library/react-native';
import { renderFilledForm } from './support/issueForm';
import { changeSettings, pressButton } from './support/renderApp';
import { createAssignment, renderTasks } from './support/tasks';

/** Both taps land before the screen has rendered the first one's result. */
async function pressTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

test("queues an officer's update once", async () => {
  await renderTasks((await createAssignment()).officer, 'offline');
  await pressButton('Start work');
  await screen.findByLabelText('Remark');

  await pressTwice('Start work');

  expect(await screen.findByText(/not sent yet\.$/)).toHaveTextContent('1 update is not sent yet.');
});

test("opens a draft's form once", async () => {
  const { device } = await renderFilledForm();
  await changeSettings(device, { network: 'offline' });
  await pressButton('Submit complaint');

  await pressTwice('Edit');
  await screen.findByLabelText('What is wrong?');

  expect(screen.getAllByLabelText('What is wrong?', { includeHiddenElements: true })).toHaveLength(1);
});
