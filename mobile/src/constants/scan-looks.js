/** How each state of a scan looks. Risky alone is solid; a scan with no verdict is only outlined. */
export const STATE_LOOKS = {
  safe: {
    tone: 'safe',
    icon: 'check-circle',
    box: 'bg-safe-tint border-safe-line',
    ink: 'safe-ink',
  },
  risky: { tone: 'danger', icon: 'alert-triangle', box: 'bg-alarm border-alarm', ink: 'white' },
  unknown: {
    tone: 'neutral',
    icon: 'help-circle',
    box: 'bg-neutral-tint border-neutral-line',
    ink: 'neutral-ink',
  },
  pending: { tone: 'info', icon: 'clock', box: 'border-info', ink: 'info-ink' },
  failed: { tone: 'info', icon: 'x-circle', box: 'border-info', ink: 'info-ink' },
};

export const SOURCE_ICONS = {
  manual: 'edit-3',
  qr: 'maximize',
  share: 'share-2',
  browser: 'globe',
  recheck: 'refresh-cw',
};

/** A key of STATE_LOOKS, and of the texts under `verdict`. */
export const stateOf = (scan) => scan.verdict ?? scan.status;
