import { createTestPhone } from '../../test/createTestPhone';

function createSource(...replies: { status: number; data?: string }[]) {
  const fetchContent = jest.fn();
  replies.forEach((reply) =>
    fetchContent.mockResolvedValueOnce({ ...reply, headers: { etag: '"1"' } }),
  );
  fetchContent.mockRejectedValue(new Error('unreachable'));
  return { name: 'guides', fetchContent };
}

async function restartWithStoredContent(source: ReturnType<typeof createSource>) {
  const phone = createTestPhone();
  await (await phone.signIn()).content.loadContent(source);
  await phone.restartSession();
  return phone.getAccount().content;
}

it('serves stored content without a connection', async () => {
  const source = createSource({ status: 200, data: 'text' });
  const content = await restartWithStoredContent(source);

  expect(await content.loadContent(source)).toBe('text');
});

it('revalidates with the stored ETag', async () => {
  const source = createSource({ status: 200, data: 'text' }, { status: 304 });
  const content = await restartWithStoredContent(source);

  await content.refreshContent(source);

  expect(source.fetchContent.mock.lastCall[0].headers).toEqual({ 'If-None-Match': '"1"' });
});

it('downloads with a timeout of 3 minutes', async () => {
  const source = createSource({ status: 200, data: 'text' });
  const { content } = await createTestPhone().signIn();

  await content.loadContent(source);

  expect(source.fetchContent.mock.lastCall[0].timeout).toBe(180_000);
});

it('requests another variant at once', async () => {
  const source = createSource({ status: 200, data: 'us' }, { status: 200, data: 'singapore' });
  const { content } = await createTestPhone().signIn();
  await content.loadContent(source);

  await content.refreshContent({ ...source, variant: 'singapore' });

  expect(await content.loadContent(source)).toBe('singapore');
});

it('reports an error when there is neither a copy nor a connection', async () => {
  const { content } = await createTestPhone().signIn();

  await content.loadContent(createSource());

  expect(content.state.getState().guides).toEqual({ hasError: true });
});

it('makes no request for loadStoredContent without a copy', async () => {
  const source = createSource({ status: 200, data: 'text' });
  const { content } = await createTestPhone().signIn();

  await content.loadStoredContent(source);

  expect(source.fetchContent).not.toHaveBeenCalled();
});

it('shares one failing request among concurrent callers', async () => {
  const source = createSource();
  source.fetchContent.mockImplementation(() => new Promise((_, reject) => setTimeout(reject, 20)));
  const { content } = await createTestPhone().signIn();

  await Promise.all([
    content.refreshContent(source),
    content.loadContent(source),
    content.loadContent(source),
  ]);

  expect(source.fetchContent).toHaveBeenCalledTimes(1);
});

it('clears the error while a retry is pending', async () => {
  const source = createSource();
  const { content } = await createTestPhone().signIn();
  await content.loadContent(source);
  const requestStarted = new Promise((resolve) =>
    source.fetchContent.mockImplementation(() => new Promise(resolve)),
  );

  void content.loadContent(source);
  await requestStarted;

  expect(content.state.getState().guides).toEqual({ hasError: false });
});

it('keeps the error when loadStoredContent finds no copy', async () => {
  const source = createSource();
  const { content } = await createTestPhone().signIn();
  await content.loadContent(source);

  await content.loadStoredContent(source);

  expect(content.state.getState().guides).toEqual({ hasError: true });
});
