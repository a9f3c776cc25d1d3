import { createDatabase } from '@/lib/database/database';

import { createNodeEnvironment } from '../../dev/node/createNodeEnvironment';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';

function interceptMethods(service, beforeCall) {
  for (const [methodName, runMethod] of Object.entries(service)) {
    if (typeof runMethod !== 'function') continue;
    service[methodName] = (...parameters) => {
      if (parameters[0] !== 'ROLLBACK') beforeCall(methodName);
      return runMethod(...parameters);
    };
  }
  return service;
}

/** Calls beforeCall(methodName) ahead of each file, archive and SQL call except ROLLBACK. It may throw to fail the call. */
export function createInterceptedEnvironment(beforeCall) {
  const environment = createNodeEnvironment();
  const { services } = environment;
  interceptMethods(services.fileStore, beforeCall);
  interceptMethods(services.archiver, beforeCall);
  services.database = createDatabase(async () => interceptMethods(await openSqlJsConnection(), beforeCall));
  return environment;
}
