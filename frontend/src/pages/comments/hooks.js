import * as services from './services';
import { useEntityMutation, useEntityQuery } from '../../api/hooks';

export function useCommentsQuery(parentPath, resource) {
  return useEntityQuery({
    key: ['comments', parentPath],
    resources: [resource],
    fetchData: (api) => services.fetchComments(api, parentPath),
  });
}

export function useCreateComment(parentPath, resource) {
  return useEntityMutation(
    (api, comment) => services.createComment(api, parentPath, comment),
    [resource],
  );
}
