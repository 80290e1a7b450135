import * as translations from './locales';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';
import { TasksScreen } from './TasksScreen';

export const tasksFeature = {
  translations,
  moduleScreens: { Tasks: TasksScreen },
  stackScreens: { Task: TaskScreen, TaskForm: TaskFormScreen },
  linkRoutes: { task: 'Task' },
};
