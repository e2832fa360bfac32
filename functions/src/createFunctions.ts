import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import type {CallName} from '../../domain/calls';
import {FUNCTIONS_REGION} from '../../domain/links';
import {renderMagicLinkPage} from './accounts/magicLinkPage';
import {renderPrivacyPage} from './accounts/privacyPage';
import {CALL_DEFINITIONS} from './callDefinitions';
import {renderCalendarFeed} from './catalogue/calendarFeed';
import {createCallable} from './core/callable';
import {createGetEndpoint} from './core/httpEndpoint';
import {runPushJob} from './push/pushJobs';
import type {ServerContext, ServerServices} from './services/ServerServices';

/** Caps the bill. One instance serves up to 80 concurrent requests. */
const MAX_INSTANCES = 5;

/** Returns every deployable function by name. */
export const createFunctions = (
  services: ServerServices,
): Record<string, unknown> => {
  setGlobalOptions({region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES});
  const app = initializeApp();
  const context: ServerContext = {
    ...services,
    auth: getAuth(app),
    db: getFirestore(app),
  };

  const createCallableEntry = <Name extends CallName>(name: Name) =>
    [name, createCallable(context, name, CALL_DEFINITIONS[name])] as const;
  const callNames = Object.keys(CALL_DEFINITIONS) as CallName[];

  return {
    ...Object.fromEntries(callNames.map(createCallableEntry)),
    calendarFeed: createGetEndpoint(context, renderCalendarFeed),
    openMagicLink: createGetEndpoint(context, renderMagicLinkPage),
    privacyPolicy: createGetEndpoint(context, renderPrivacyPage),
    deliverPush: onDocumentCreated('pushJobs/{jobId}', event =>
      runPushJob(context, event.params.jobId),
    ),
  };
};
