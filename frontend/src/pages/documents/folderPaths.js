import { t } from 'i18next';

export const ROOT_PATH = '';

export function joinPath(parentPath, name) {
  return parentPath === ROOT_PATH ? name : `${parentPath}/${name}`;
}

export function getFolderName(path) {
  return path === ROOT_PATH ? t('menu.Documents') : path.split('/').at(-1);
}

export function formatPath(path) {
  return path.replaceAll('/', ' › ');
}

/** Returns the paths from the root down to the parent of `path`. */
export function listAncestorPaths(path) {
  const names = path.split('/');
  return names.map((_, index) => names.slice(0, index).join('/'));
}

export function isInSubtree(path, subtreePath) {
  return `${path}/`.startsWith(`${subtreePath}/`);
}
