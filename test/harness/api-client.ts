/** Calls the API over HTTP. A non-2xx response rejects with its `status`, `code`, `message` and `field`. */
export function createApiClient(baseUrl, token) {
  function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);

    return fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async function requestJson(method, path, body) {
    const response = await sendRequest(method, path, body);
    const responseBody = await response.json();
    if (!response.ok)
      throw Object.assign(new Error(), responseBody, {
        status: response.status,
        request: `${method} ${path}`,
      });

    return responseBody;
  }

  return {
    token,
    sendRequest,
    get: (path) => requestJson("GET", path),
    post: (path, body) => requestJson("POST", path, body),
    put: (path, body) => requestJson("PUT", path, body),
    patch: (path, body) => requestJson("PATCH", path, body),
    delete: (path) => requestJson("DELETE", path),
    uploadFile(path, content, filename = "upload") {
      const form = new FormData();
      form.append("file", new Blob([content]), filename);

      return requestJson("POST", path, form);
    },
  };
}
