export const HELD_BACK_WARNING = {
  title: 'Held back after the server was down or restored',
  message: 'The command centre may have handled it already. Call the citizen before you send it again.',
};
