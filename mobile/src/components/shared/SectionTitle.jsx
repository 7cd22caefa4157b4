import { AppText } from './AppText';

export function SectionTitle(props) {
  return <AppText role="heading" aria-level={2} variant="overline" color="muted" {...props} />;
}
