/** Chooses between the receiver and the phone, and names what the user must know about that choice. */
import { buildPhoneFix, buildReceiverFix } from './fixes.js';

function getPhoneProblem({ permission, isEnabled }) {
  if (!isEnabled) return 'locationOff';
  if (permission === 'denied') return 'permissionDenied';
  return permission === 'approximate' ? 'approximateLocation' : null;
}

function getFallbackWarning(settings, phone) {
  if (settings.source === 'gnss') return settings.receiver ? 'receiverLost' : 'receiverNotPaired';
  return phone.hasMockProviderStopped ? 'mockProviderStopped' : null;
}

function selectReceiver({ epoch }, settings) {
  const hasNoFix = epoch?.fixQuality === 'none';
  return {
    activeSource: 'gnss',
    fix: epoch && !hasNoFix ? buildReceiverFix(epoch, settings) : null,
    warning: hasNoFix ? 'receiverHasNoFix' : null,
    phoneProblem: null,
  };
}

function selectPhone(phone, settings) {
  return {
    activeSource: 'phone',
    fix: phone.position && buildPhoneFix(phone.position, settings),
    warning: getFallbackWarning(settings, phone),
    phoneProblem: getPhoneProblem(phone),
  };
}

/**
 * A receiver that is connected but has no fix does not fall back: the phone's fix at that spot would be worse.
 *
 * @param {{settings: object, phone: object, receiver: object}} state - the settings and the state of each source
 * @returns {{
 *   activeSource: 'phone'|'gnss',
 *   fix: object|null,
 *   warning: 'receiverLost'|'receiverNotPaired'|'receiverHasNoFix'|'mockProviderStopped'|null,
 *   phoneProblem: 'locationOff'|'permissionDenied'|'approximateLocation'|null,
 *   permission: 'unknown'|'undetermined'|'denied'|'approximate'|'granted',
 *   receiverStatus: string,
 * }}
 */
export function selectLocation({ settings, phone, receiver }) {
  const usesReceiver = settings.source === 'gnss' && settings.receiver !== null && !receiver.isLost;
  return {
    ...(usesReceiver ? selectReceiver(receiver, settings) : selectPhone(phone, settings)),
    permission: phone.permission,
    receiverStatus: receiver.status,
  };
}
