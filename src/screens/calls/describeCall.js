/** Returns the label's key, the icon and whether the member missed the call. */
export function describeCall({ kind, outcome }, isCaller) {
  const isMissed = outcome === 'missed' && !isCaller;
  const shownOutcome = outcome === 'missed' && isCaller ? 'unanswered' : outcome;
  const icons = {
    voice: ['phone-outline', 'phone-missed'],
    video: ['video-outline', 'video-off-outline'],
  };
  const [connectedIcon, unconnectedIcon] = icons[kind];
  return {
    labelKey: `messaging.calls.${kind}.${shownOutcome}`,
    icon: outcome === 'ended' ? connectedIcon : unconnectedIcon,
    isMissed,
  };
}
