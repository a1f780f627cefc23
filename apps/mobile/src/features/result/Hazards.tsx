import { type Section, isHazard } from '@river-length/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { lengthText } from './figures';

const SHOWN_FIRST = 3;

/** What is in the way. The map is incomplete, so this never says that nothing is. */
export function Hazards({ section, showsAll }: { section: Section; showsAll: boolean }): ReactElement {
  const { t } = useTranslation('result');
  const hazards = section.landmarks.filter(({ kind }) => isHazard(kind));
  const shown = showsAll ? section.landmarks : hazards.slice(0, SHOWN_FIRST);
  const lines = shown.map(({ kind, distanceM }) => {
    const pastM = distanceM - section.channelLengthM;
    return t(pastM > 0 ? 'landmarkBelow' : 'landmarkAt', {
      kind: t(`landmark.${kind}`),
      distance: lengthText(t, pastM > 0 ? pastM : distanceM),
    });
  });
  if (hazards.length > shown.length) lines.push(t('moreHazards', { number: hazards.length - shown.length }));
  const notices = [...new Set(section.notices.map(({ kind }) => t(`notice.${kind}`)))];
  return (
    <Text kind="caption" tone={hazards.length + notices.length > 0 ? 'error' : 'secondary'}>
      {[...notices, ...(hazards.length === 0 ? [t('noHazardMapped')] : []), ...lines].join(' · ')}
    </Text>
  );
}
