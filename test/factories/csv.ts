import Papa from "papaparse";

function uploadCsv(owner, path, content, options) {
  const query = new URLSearchParams({ trade: "plumbing", ...options });

  return owner.uploadFile(`${path}?${query}`, content, "list.csv");
}

/** `kind` is "prices" or "clients". `options` are query parameters, and the trade defaults to plumbing. */
export function previewImport(owner, kind, content, options) {
  return uploadCsv(owner, `/v1/imports/${kind}/preview`, content, options);
}

export function importCsv(owner, kind, content, options) {
  return uploadCsv(owner, `/v1/imports/${kind}`, content, options);
}

export async function exportCsv(owner, kind) {
  const response = await owner.sendRequest("GET", `/v1/exports/${kind}`);

  return Buffer.from(await response.arrayBuffer());
}

/** Returns each exported row as an object keyed by header. */
export async function listExportedRows(owner, kind) {
  const text = (await exportCsv(owner, kind)).toString();

  return Papa.parse(text, {
    delimiter: ",",
    header: true,
    skipEmptyLines: true,
  }).data;
}

export function buildPriceCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Part ${index},${10 + (index % 500)}.50`,
  );

  return ["Name,Price", ...rows].join("\n");
}

export function buildClientCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `Client ${index},client${index}@example.com,${2125550000 + index},${index + 1} Elm Street,10001`,
  );

  return ["Name,Email,Phone,Address,ZIP", ...rows].join("\n");
}
