import { fetchAllPages } from '../../api/client';

/** @returns {Promise<import('../../api/schema').Comment[]>} */
export function fetchComments(api, parentPath) {
  return fetchAllPages(api, `${parentPath}/comments`);
}

/** @param {import('../../api/schema').CommentCreate} comment */
export function createComment(api, parentPath, comment) {
  return api.post(`${parentPath}/comments`, comment);
}
