import AppText from '../../../components/ui/AppText.js';

/** Field type `notice`: a sentence of instruction or provenance. It stores nothing. */
export default function NoticeField({ field }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {field.label}
    </AppText>
  );
}
