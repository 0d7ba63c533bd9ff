import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { describeThrown, keepAnonymousFields } from './anonymous-report';

/** Reports unhandled errors from here on. Without a DSN the SDK never starts. */
export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    release: `${Constants.expoConfig?.slug}@${Constants.expoConfig?.version}`,
    // Native crash reports skip beforeSend and carry an installation id.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
      {
        name: 'AnonymousException',
        preprocessEvent(event, hint, client) {
          const exception = describeThrown(
            hint?.originalException,
            client.getOptions().stackParser,
          );
          event.exception = { values: [exception] };
        },
      },
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: (event) => ({ ...keepAnonymousFields(event), tags: { os: Platform.OS } }),
  });
}

/** For an error that nothing handled but that the SDK cannot see, such as a failed render. */
export function reportError(error: unknown) {
  Sentry.captureException(error);
}
