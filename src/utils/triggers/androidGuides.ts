import { MAX_TEXT_LENGTH } from '../forms/fieldSchemas';
import type { PlatformGuides, TriggerGuide, TriggerMethod } from './TriggerGuide';

/** From this version, a tile on a locked phone may not be allowed to start a service. */
const MIN_RESTRICTED_TILE_VERSION = 14;

const VOICE_GUIDE: TriggerGuide = {
  title: 'Voice assistant',
  icon: 'mic',
  summary: 'Ask Google, then unlock and tap to confirm.',
  phrase: 'Hey Google, open SOS in Holdfast',
  isLimited: true,
  methods: [
    {
      title: 'Ask Google',
      worksWhileLocked: 'no',
      steps: [
        'Turn on “Hey Google” in your assistant’s settings.',
        'Say “Hey Google, open SOS in Holdfast”.',
        'Unlock your phone and tap Send SOS.',
      ],
    },
    {
      title: 'App shortcut',
      worksWhileLocked: 'no',
      steps: ['Touch and hold the Holdfast icon.', 'Tap Send SOS. It sends at once.'],
    },
  ],
  limits: [
    'Gemini may not understand the phrase. Try it now: nothing is sent until you tap.',
    'The phrase works only if you installed Holdfast from Google Play.',
    'The shortcut needs Android 7.1 or later.',
  ],
};

const TILE_METHOD: TriggerMethod = {
  title: 'Quick Settings tile',
  worksWhileLocked: 'usually',
  steps: [
    'Swipe down twice from the top of the screen, then tap the pencil.',
    'Drag Send SOS up to your tiles.',
    'One tap on it sends an SOS.',
  ],
};

const WIDGET_METHOD: TriggerMethod = {
  title: 'Widget',
  worksWhileLocked: 'no',
  steps: [
    'Touch and hold your home screen, then tap Widgets.',
    'Find Holdfast and drag Send SOS into place.',
    'One tap on it sends an SOS.',
  ],
};

const MESSAGES_GUIDE: TriggerGuide = {
  title: 'Messages',
  icon: 'chat',
  summary: 'Share text from a chat to send it with an SOS.',
  isForegroundOnly: true,
  methods: [
    {
      title: 'From any app',
      worksWhileLocked: 'no',
      steps: [
        'Select a message or some text, then tap Share.',
        'Choose Holdfast.',
        'Check the text and tap Send SOS.',
      ],
    },
  ],
  limits: [
    'It alerts your Holdfast contacts, not the people in the chat.',
    `Only the first ${MAX_TEXT_LENGTH} characters are sent.`,
  ],
};

function getWidgetGuide(isTileRestricted: boolean): TriggerGuide {
  return {
    title: 'Widget',
    icon: 'widgets',
    summary: 'SOS on your home screen and in Quick Settings.',
    methods: [TILE_METHOD, WIDGET_METHOD],
    limits: [
      isTileRestricted
        ? 'The tile may ask you to unlock, especially if battery optimisation is on for Holdfast.'
        : 'Some phones ask you to unlock before any tile works.',
      'After Force stop, the widget may not work until you open Holdfast.',
    ],
  };
}

export function getAndroidGuides(osMajorVersion: number): PlatformGuides {
  return {
    voice: VOICE_GUIDE,
    widget: getWidgetGuide(osMajorVersion >= MIN_RESTRICTED_TILE_VERSION),
    messages: MESSAGES_GUIDE,
  };
}
