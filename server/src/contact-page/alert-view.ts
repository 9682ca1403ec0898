/** A view holds only what its page may show, so that a template can't leak anything else. */
import { formatContactPagePath } from '../alerts/messages/links.js';
import {
  composeHeadline,
  composeReasonNotice,
  composeUnconfirmedNotice,
  describeEnding,
  describeTrigger,
  formatEventTime,
  getAdviceReason,
  listAdvice,
  listQuotes,
  WORDING_BY_REASON,
  type LabelledText,
  type Notice,
} from '../alerts/messages/wording.js';
import type { Database } from '../db/database.js';
import type { AlertReason } from '../db/schema.generated.js';
import {
  formatDateTime,
  formatDuration,
  formatPhone,
  formatShortName,
  formatUserName,
} from '../messaging/format.js';
import { canResolveAlert, type AlertLink } from './alert-link.js';
import { findLaterConfirmation, hasOpenLaterAlert, isEndedByUser } from './later-alerts.js';
import { createLocationView, type LocationView } from './location-view.js';
import { findPhotoTime, listResponders, type Responder } from './queries.js';

interface BaseView {
  path: string;
  reason: AlertReason;
  userName: string;
  shortName: string;
  phone: { url: string; text: string } | null;
  emergencyNumber: string;
}

interface EndedView extends BaseView {
  ending: string;
  hasOtherAlert: boolean;
}

interface Banner {
  tone: 'danger' | 'warning' | 'info' | 'neutral';
  label: string;
  heading: string;
  summary: string;
}

interface ResponderView {
  name: string;
  initials: string;
  time: string;
  isReader: boolean;
}

interface DetailsView extends BaseView {
  banner: Banner;
  notices: Notice[];
  isActive: boolean;
  canResolve: boolean;
  hasOtherAlert: boolean;
  quotes: LabelledText[];
  location: LocationView | null;
  responders: ResponderView[];
  advice: string[];
  emergencyNotes: LabelledText[];
  photoCaption: string | null;
}

export function createBaseView({ token, alert, user }: AlertLink): BaseView {
  return {
    path: formatContactPagePath(token),
    reason: alert.reason,
    userName: formatUserName(user),
    shortName: formatShortName(user),
    phone: user.phone === null ? null : { url: `tel:${user.phone}`, text: formatPhone(user.phone) },
    emergencyNumber: user.emergencyNumber,
  };
}

function createBanner(link: AlertLink, hasOtherAlert: boolean): Banner {
  const { alert, user, now } = link;
  const { tone, label: reasonLabel } = WORDING_BY_REASON[alert.reason];
  const label = `${reasonLabel} · ${formatDuration(now.getTime() - alert.triggeredAt.getTime())} ago`;
  const summary = describeTrigger(link);
  if (alert.resolution === null) {
    return { tone, label, heading: composeHeadline(link), summary };
  }
  const alertName = `${formatUserName(user)}’s alert`;
  if (alert.resolution === 'expired') {
    return { tone: 'neutral', label, heading: `Nobody ended ${alertName}`, summary };
  }
  return {
    tone: 'neutral',
    label,
    heading: `${alert.resolvedByName} ended ${alertName}`,
    summary: hasOtherAlert ? summary : describeEnding(link),
  };
}

function listNotices(link: AlertLink): Notice[] {
  const endingNotice = link.alert.resolution === null ? undefined : composeUnconfirmedNotice(link);
  return [endingNotice, composeReasonNotice(link)].filter(notice => notice !== undefined);
}

function createResponderView({ id, name, respondedAt }: Responder, link: AlertLink): ResponderView {
  const firstLetters = name.match(/(?<=^|\s)\S/gu) ?? [];
  return {
    name,
    initials: firstLetters.slice(0, 2).join('').toUpperCase(),
    time: formatEventTime(respondedAt, link),
    isReader: id === link.recipientId,
  };
}

function listEmergencyNotes({ alert, user }: AlertLink): LabelledText[] {
  if (alert.resolution !== null || alert.reason === 'test') {
    return [];
  }
  return [
    { label: 'Medical notes', text: user.medicalNotes },
    { label: 'Home address', text: user.homeAddress },
    { label: 'Getting in', text: user.accessNotes },
  ].filter(note => note.text !== '');
}

/** A photo can be days older than its alert, so the caption always has the date. */
export async function findPhotoCaption(db: Database, link: AlertLink): Promise<string | null> {
  const takenAt = await findPhotoTime(db, link);
  return takenAt && `Taken at ${formatDateTime(takenAt, link.user.timeZone)}`;
}

export async function loadDetailsView(db: Database, link: AlertLink): Promise<DetailsView> {
  const isActive = link.alert.resolution === null;
  // The page of an active real alert already says that the user needs help.
  const mayReassure = !isActive || link.alert.reason === 'test';
  const hasOtherAlert = mayReassure && hasOpenLaterAlert(link.laterAlerts);
  const responders = await listResponders(db, link);
  return {
    ...createBaseView(link),
    reason: getAdviceReason(link),
    banner: createBanner(link, hasOtherAlert),
    notices: listNotices(link),
    isActive,
    canResolve: canResolveAlert(link),
    hasOtherAlert,
    quotes: listQuotes(link),
    location: createLocationView(link),
    responders: responders.map(responder => createResponderView(responder, link)),
    advice: listAdvice(link),
    emergencyNotes: listEmergencyNotes(link),
    photoCaption: await findPhotoCaption(db, link),
  };
}

export function createEndedView(link: AlertLink): EndedView {
  const { alert, laterAlerts } = link;
  const confirmation = isEndedByUser(alert) ? alert : findLaterConfirmation(laterAlerts);
  return {
    ...createBaseView(link),
    ending: describeEnding({ ...link, alert: { ...alert, ...confirmation } }),
    hasOtherAlert: hasOpenLaterAlert(laterAlerts),
  };
}
