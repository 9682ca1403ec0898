import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { PreviewPhone } from '../PreviewPhone';
import { usePolling } from '../usePolling';

// Code points in the Material Icons font.
const SIGNAL_ICONS = '\ue202\ue63e';
const AIRPLANE_ICON = '\ue195';
const BATTERY_ICON = '\uebd4';

export function SystemBars({ phone }: { phone: PreviewPhone }): ReactElement {
  usePolling();
  const networkIcons = phone.getSettings().network === 'airplane' ? AIRPLANE_ICON : SIGNAL_ICONS;

  return (
    <div className="system-bars" aria-hidden>
      <svg width="100%" height="48">
        <mask id="status-bar-glyphs" fill="white">
          <text x="36" y="33" fontFamily="Inter-SemiBold" fontSize="15">
            {format(new Date(), 'HH:mm')}
          </text>
          <text
            x="100%"
            dx="-26"
            y="36"
            textAnchor="end"
            fontFamily="MaterialIcons-Regular"
            fontSize="17"
            letterSpacing="4"
          >
            {networkIcons + BATTERY_ICON}
          </text>
        </mask>
      </svg>
      <div className="status-bar" />
      <div className="home-indicator" />
    </div>
  );
}
