export function deleteUser(user) {
  return user.post("/v1/me/deletion-request");
}

export function deleteClient(client) {
  return client.post("/v1/client/me/deletion-request");
}

export async function getDeletionStatus(system, account) {
  const [request] = await system.query(
    "select status from deletion_requests where user_id = $1",
    [account.id],
  );

  return request?.status;
}
