import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions extends AxiosRequestConfig {
  /** Replaces the signed-in user's access token. Null sends no token. */
  bearerToken?: string | null;
}

interface TokenProvider {
  getUserId(): string | null;
  getAccessToken(): string | null;
  refresh(): Promise<void>;
}

// Strict JSON parsing turns a captive portal's HTML page into a failed request.
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
});

let tokenProvider: TokenProvider | null = null;

export function configureHttpClient(baseUrl: string, provider: TokenProvider | null): void {
  httpClient.defaults.baseURL = baseUrl;
  tokenProvider = provider;
}

function requiresRefresh(error: unknown): boolean {
  if (!isAxiosError<{ code?: string } | undefined>(error)) return false;
  return error.response?.status === 401 || error.response?.data?.code === 'account_not_active';
}

async function sendWithToken<Body>(config: AxiosRequestConfig, token: string | null): Promise<Body> {
  const headers = token ? { ...config.headers, Authorization: `Bearer ${token}` } : config.headers;
  const response = await httpClient.request<Body>({ ...config, headers });
  return response.data;
}

/** Called by every generated API function. Repeats a request once after refreshing the access token. */
export const sendRequest = async <Body>(
  request: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Body> => {
  const { bearerToken, ...config } = { ...request, ...options };
  const provider = tokenProvider;
  if (bearerToken !== undefined || !provider) return sendWithToken(config, bearerToken ?? null);
  const userId = provider.getUserId();
  const accessToken = provider.getAccessToken();
  try {
    return await sendWithToken(config, accessToken);
  } catch (error) {
    if (!requiresRefresh(error) || provider.getUserId() !== userId) throw error;
    // Another request may have refreshed the token while this one was in flight.
    if (provider.getAccessToken() === accessToken) await provider.refresh();
    return sendWithToken(config, provider.getAccessToken());
  }
};
