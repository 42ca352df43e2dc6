import { captureException, init } from '@sentry/react-native';
import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';
import type { Services } from '../runtime/services';
import { removeUserContent } from './crashReportFilter';

/** Starts Sentry if there is a `dsn`. Without one, the returned function reports nothing. */
export function startCrashReports(dsn: string | undefined): Services['reportError'] {
  if (dsn) {
    init({
      dsn,
      release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
      dist: getBuildNumber(),
      // Native crashes bypass `beforeSend`, and a breadcrumb can hold a search or a row's label.
      maxBreadcrumbs: 0,
      beforeBreadcrumb: () => null,
      beforeSend: removeUserContent,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      enableNativeNagger: false,
    });
  }
  return (error) => void captureException(error);
}
