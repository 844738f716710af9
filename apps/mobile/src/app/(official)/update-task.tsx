export { UpdateTaskScreen as default } from '../../features/tasks/UpdateTaskScreen';
