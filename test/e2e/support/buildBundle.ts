import { request, type FullConfig } from '@playwright/test';

/** Metro builds on the first request, which must not count against the first test's time. */
export default async function buildBundle({ projects }: FullConfig) {
  const server = await request.newContext({ baseURL: projects[0].use.baseURL, timeout: 0 });
  const page = await (await server.get('/')).text();
  const bundle = await server.get(page.match(/<script src="([^"]+)"/)![1]);
  if (!bundle.ok()) throw new Error(`The app does not bundle: ${await bundle.text()}`);
  await server.dispose();
}
