import { listOf, wholeList } from '../../platform/paging.js';
import { feedSchema, listFeeds } from './feedStatus.js';

export function feedRoutes(app, context) {
  app.get(
    '/feeds',
    {
      config: { access: ['reviewer'] },
      schema: {
        summary: 'Each store’s menu feed, with its last success and last error',
        response: { 200: listOf(feedSchema) },
      },
    },
    async () => wholeList(await listFeeds(context)),
  );
}
