async function runBetween(pool, beginStatement, operation) {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query(beginStatement);
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export function runTransaction(pool, operation) {
  return runBetween(pool, 'BEGIN', operation);
}

/** Runs `operation` read-only, with every query seeing the same snapshot. */
export function readSnapshot(pool, operation) {
  return runBetween(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', operation);
}
