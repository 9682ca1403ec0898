import { MAX_TEXT_LENGTH } from '../../utils/forms/fieldSchemas';
import type { NativeSosRequest } from '../specs/NativeSosRequests';
import { EXTENSION_REASONS, type SosRequest } from './ExtensionService';

/** Normalises untrusted values. A link with no valid reason counts as a shortcut, like the widget. */
export function parseSosRequest(request: NativeSosRequest): SosRequest {
  const reason = EXTENSION_REASONS.find(candidate => candidate === request.reason) ?? 'widget';
  const codePoints = [...(request.text ?? '').replaceAll('\0', '').trim()];
  const text = codePoints.slice(0, MAX_TEXT_LENGTH).join('');
  return { reason, text: text === '' ? null : text };
}
