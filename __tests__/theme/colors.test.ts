import { avatarColors, darkColors, gradients, lightColors } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TONES = ['info', 'success', 'warning', 'danger', 'neutral'] as const;

function getLinearChannel(hexColor: string, offset: number) {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colours. */
function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the known ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  { name: 'light', colors: lightColors },
  { name: 'dark', colors: darkColors },
])('WCAG AA contrast in the $name theme', ({ colors }) => {
  describe.each(['background', 'surface'] as const)('on %s', background => {
    it.each(['text', 'textSecondary', 'primary'] as const)('holds for %s', role => {
      expect(getContrast(colors[role], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    it.each(TONES)('holds for %s text', tone => {
      expect(getContrast(colors[tone].text, colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    it('holds for control borders', () => {
      expect(getContrast(colors.controlBorder, colors[background])).toBeGreaterThan(
        MIN_CONTROL_CONTRAST,
      );
    });
  });

  describe.each(TONES)('in the %s tone', tone => {
    const { text, fill, solid } = colors[tone];

    it('holds for its text on its fill', () => {
      expect(getContrast(text, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    it('holds for secondary text on its fill', () => {
      expect(getContrast(colors.textSecondary, fill)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    it('holds for text on its solid colour', () => {
      expect(getContrast(colors.onSolid, solid)).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });
  });

  it('holds for a primary button', () => {
    expect(getContrast(colors.onPrimary, colors.primary)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it('holds for a selected segment', () => {
    expect(getContrast(colors.text, colors.surfaceRaised)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it('holds for an unselected segment', () => {
    expect(getContrast(colors.neutral.text, colors.border)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

describe('WCAG AA contrast of white text', () => {
  it.each(Object.values(gradients).flat())('holds on the gradient stop %s', color => {
    expect(getContrast('#FFFFFF', color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it.each(avatarColors)('holds on the avatar colour %s', color => {
    expect(getContrast('#FFFFFF', color)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
