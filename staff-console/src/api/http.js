import axios from 'axios';

export const API_URL = import.meta.env.VITE_API_URL ?? '';

const UNREACHABLE = { code: 'offline', message: "The server can't be reached. Check your connection and try again." };

const http = axios.create({ baseURL: API_URL, withCredentials: true, timeout: 120_000 });

/** Gives a reply's body, or throws an Error with the API's `code`, `message` and `fields`, and the `status`. */
export const send = (config) =>
  http.request(config).then(
    ({ data }) => data,
    ({ response }) => {
      throw Object.assign(new Error(), response?.data?.error ?? UNREACHABLE, { status: response?.status });
    },
  );
