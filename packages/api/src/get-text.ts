export interface TextReply {
  readonly status: number;
  readonly headers: Headers;
  readonly text: string;
}

/** A GET that gives up after the time, body included. Hermes has no `AbortSignal.timeout`. */
export async function getText(url: string, seconds: number, headers: Record<string, string> = {}): Promise<TextReply> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), seconds * 1000);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}
