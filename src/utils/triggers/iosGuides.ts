import type { PlatformGuides, TriggerGuide, TriggerMethod } from './TriggerGuide';

const MIN_CONTROLS_VERSION = 18;

const CANCEL_LIMIT =
  'To cancel, touch and hold the notification within 5 seconds. A slow connection leaves less time.';

const VOICE_GUIDE: TriggerGuide = {
  title: 'Voice assistant',
  icon: 'mic',
  summary: 'Ask Siri, even while locked.',
  phrase: 'Hey Siri, send a Holdfast alert',
  methods: [
    {
      title: 'Ask Siri',
      worksWhileLocked: 'yes',
      steps: [
        'In Settings, open Siri. Turn on “Hey Siri” and Allow Siri When Locked.',
        'Say “Hey Siri, send a Holdfast alert”, or just “Holdfast alert”.',
        'Siri tells you whether it’s going out.',
      ],
    },
    {
      title: 'Add your own words',
      worksWhileLocked: 'yes',
      steps: [
        'Say “Hey Siri, send a Holdfast message”.',
        'Siri asks what to tell your contacts. Nothing is sent until you answer.',
      ],
    },
  ],
  limits: [
    'The phrases work only with Siri set to English.',
    'Siri answers out loud. In discreet mode it doesn’t mention an SOS.',
    CANCEL_LIMIT,
  ],
};

const WIDGET_METHOD: TriggerMethod = {
  title: 'Widget',
  worksWhileLocked: 'no',
  steps: [
    'Touch and hold your Home Screen or Lock Screen, and choose to add a widget.',
    'Find Holdfast and add Send SOS.',
    'One tap on it sends an SOS.',
  ],
};

const CONTROL_METHOD: TriggerMethod = {
  title: 'Lock Screen control',
  worksWhileLocked: 'yes',
  steps: [
    'Touch and hold your Lock Screen, then tap Customise.',
    'Remove a button at the bottom, tap + and choose Send SOS. It also fits Control Centre and the Action button.',
    'Press it to send an SOS.',
  ],
};

const MESSAGES_GUIDE: TriggerGuide = {
  title: 'Messages',
  icon: 'chat',
  summary: 'Send an SOS from inside a chat.',
  methods: [
    {
      title: 'In Messages',
      worksWhileLocked: 'no',
      steps: [
        'Open any conversation and tap +.',
        'Choose Holdfast. You may need to scroll down.',
        'Tap Send SOS. Nothing appears in the conversation.',
      ],
    },
  ],
  limits: [
    'It alerts your Holdfast contacts, not the people in the chat.',
    'It works in Apple’s Messages app only.',
    'Live location starts when you next open Holdfast.',
  ],
};

function getWidgetGuide(hasControls: boolean): TriggerGuide {
  return {
    title: 'Widget',
    icon: 'widgets',
    summary: 'On your Home or Lock Screen.',
    methods: hasControls ? [CONTROL_METHOD, WIDGET_METHOD] : [WIDGET_METHOD],
    limits: [
      hasControls
        ? 'A widget needs your iPhone unlocked, even on the Lock Screen. The control doesn’t.'
        : 'A widget needs your iPhone unlocked, even on the Lock Screen. iOS 18 adds a control that doesn’t.',
      CANCEL_LIMIT,
    ],
  };
}

export function getIosGuides(osMajorVersion: number): PlatformGuides {
  return {
    voice: VOICE_GUIDE,
    widget: getWidgetGuide(osMajorVersion >= MIN_CONTROLS_VERSION),
    messages: MESSAGES_GUIDE,
  };
}
