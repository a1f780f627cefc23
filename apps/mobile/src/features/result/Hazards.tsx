import { type Landmark, type Section, isHazard } from '@river-length/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Figure } from '../../ui/FigureRows';
import { Text } from '../../ui/Text';
import { lengthText } from './figures';

const SHOWN_FIRST = 3;

export function landmarkFigures(t: TFunction<'result'>, section: Section, landmarks: Landmark[]): Figure[] {
  return landmarks.map(({ kind, name, distanceM }) => {
    const pastM = distanceM - section.channelLengthM;
    const value =
      pastM > 0
        ? t('landmarkBelow', { distance: lengthText(t, pastM) })
        : t('landmarkAt', { distance: lengthText(t, distanceM) });
    return { label: t(`landmark.${kind}`), value, source: name ?? undefined };
  });
}

/** The first things in the way. The map is incomplete, so this never says that nothing is. */
export function Hazards({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation('result');
  const hazards = section.landmarks.filter(({ kind }) => isHazard(kind));
  const warnings = [
    ...new Set(section.notices.map(({ kind }) => t(`notice.${kind}`))),
    ...landmarkFigures(t, section, hazards.slice(0, SHOWN_FIRST)).map(({ label, value }) =>
      t('hazard', { label, value }),
    ),
    ...(hazards.length > SHOWN_FIRST ? [t('moreHazards', { number: hazards.length - SHOWN_FIRST })] : []),
  ];
  // Lines break between warnings, not inside them.
  const text = warnings.map((warning) => warning.replace(/ /g, '\u00a0')).join(' · ');
  return (
    <Text kind="caption" tone={text ? 'error' : 'secondary'}>
      {text || t('noHazardMapped')}
    </Text>
  );
}
