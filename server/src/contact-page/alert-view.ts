/** A view holds only what its page may show, so that a template can't leak anything else. */
import {
  ABROAD_ADVICE,
  composeReasonNotice,
  composeUnconfirmedNotice,
  EMERGENCY_SERVICES_DISCLAIMER,
  isCallingUnsafe,
  listAdvice,
  type Notice,
} from '../alerts/messages/advice.js';
import { formatContactPagePath } from '../alerts/messages/links.js';
import { WORDING_BY_REASON } from '../alerts/messages/reason-wording.js';
import {
  composeContactResolutionHeadline,
  composeHeadline,
  describeEnding,
  describeTrigger,
  listQuotes,
  type LabelledText,
} from '../alerts/messages/wording.js';
import type { Database } from '../db/database.js';
import {
  formatDuration,
  formatPhone,
  formatShortName,
  formatUserName,
} from '../messaging/format.js';
import { canResolveAlert, type AlertLink } from './alert-link.js';
import { findLaterConfirmation, hasOpenLaterAlert, isEndedByUser } from './later-alerts.js';
import { createLocationView, type LocationView } from './location-view.js';
import { findPhotoCaption } from './photo-caption.js';
import { loadRespondersView, type RespondersView } from './responders-view.js';

interface BaseView {
  path: string;
  isTest: boolean;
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

interface DetailsView extends BaseView {
  banner: Banner;
  notices: Notice[];
  isActive: boolean;
  isCallingUnsafe: boolean;
  canResolve: boolean;
  hasOtherAlert: boolean;
  quotes: LabelledText[];
  location: LocationView | null;
  responders: RespondersView;
  advice: string[];
  adviceCaption: string;
  emergencyNotes: LabelledText[];
  photoCaption: string | null;
}

export function createBaseView({ token, alert, user }: AlertLink): BaseView {
  return {
    path: formatContactPagePath(token),
    isTest: alert.reason === 'test',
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
  if (alert.resolution === 'expired') {
    return {
      tone: 'neutral',
      label,
      heading: `Nobody ended ${formatUserName(user)}’s alert`,
      summary,
    };
  }
  return {
    tone: 'neutral',
    label,
    heading: composeContactResolutionHeadline(link),
    summary: hasOtherAlert ? summary : describeEnding(link),
  };
}

/** The notice about another alert replaces the one about this alert's unconfirmed ending. */
function listNotices(link: AlertLink, hasOtherAlert: boolean): Notice[] {
  const hasEndingNotice = link.alert.resolution !== null && !hasOtherAlert;
  const endingNotice = hasEndingNotice ? composeUnconfirmedNotice(link) : undefined;
  return [endingNotice, composeReasonNotice(link)].filter(notice => notice !== undefined);
}

function composeAdviceCaption({ user }: AlertLink): string {
  const localNumber = `${user.emergencyNumber} is the emergency number where ${formatShortName(user)} is.`;
  return `${EMERGENCY_SERVICES_DISCLAIMER} ${localNumber} ${ABROAD_ADVICE}`;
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

export async function loadDetailsView(db: Database, link: AlertLink): Promise<DetailsView> {
  const isActive = link.alert.resolution === null;
  // The page of an active real alert already says that the user needs help.
  const mayReassure = !isActive || link.alert.reason === 'test';
  const hasOtherAlert = mayReassure && hasOpenLaterAlert(link.laterAlerts);
  return {
    ...createBaseView(link),
    banner: createBanner(link, hasOtherAlert),
    notices: listNotices(link, hasOtherAlert),
    isActive,
    isCallingUnsafe: isCallingUnsafe(link),
    canResolve: canResolveAlert(link),
    hasOtherAlert,
    quotes: listQuotes(link),
    location: createLocationView(link),
    responders: await loadRespondersView(db, link),
    advice: listAdvice(link),
    adviceCaption: composeAdviceCaption(link),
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
