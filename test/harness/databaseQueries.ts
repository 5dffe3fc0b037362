export function countRows(device, table) {
  return device.connection.sqlite.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0];
}

export function selectRows(device, query) {
  return device.connection.getAllAsync(query, []);
}
