import axios from 'axios';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;

async function fetchLatestCode(apiUrl: string, email: string): Promise<string | undefined> {
  const response = await axios.get(`${apiUrl}/dev/mailbox`, {
    params: { email },
    validateStatus: (status) => status === 200 || status === 404,
  });
  return response.status === 200 ? response.data.code : undefined;
}

/** Calls `requestCode`, and returns the code that the worker then mails to `email`. */
export async function receiveCode(
  apiUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousCode = await fetchLatestCode(apiUrl, email);
  await requestCode();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const code = await fetchLatestCode(apiUrl, email);
    if (code && code !== previousCode) return code;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No code reached ${email}. Check that the Celery worker is running.`);
}

export async function fetchServerClockOffsetMs(apiUrl: string): Promise<number> {
  return (await axios.get(`${apiUrl}/dev/clock`)).data.offsetSeconds * 1000;
}

export async function setServerClock(apiUrl: string, offsetMs: number): Promise<void> {
  await axios.post(`${apiUrl}/dev/clock`, { offsetSeconds: Math.round(offsetMs / 1000) });
}

export async function runDailyCoaching(apiUrl: string): Promise<void> {
  await axios.post(`${apiUrl}/dev/coaching`);
}
