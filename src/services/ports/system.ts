export interface Clock {
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

export interface AppLifecycle {
  /** Calls `listener` whenever the app becomes active. Returns a function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}

export interface AppConfig {
  /** The price service key of this build. */
  apiKey: string | null;
  appVersion: string;
}

export type Fetch = (
  url: string,
  options: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'text'>>;
