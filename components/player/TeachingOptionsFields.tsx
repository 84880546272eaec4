import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationRow } from '@/components/access/DurationRow';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  CARD_CONTENTS,
  MAX_PROMPT_DELAY_MS,
  MIN_CARD_LIMIT,
  TEACHING_METHODS,
  type TeachingOptions,
} from '@/lib/player/teachingOptions';

const PROMPT_DELAY_RANGE = { min: 0, max: MAX_PROMPT_DELAY_MS, step: 1000 };
const INITIAL_CARD_LIMIT = 10;

interface TeachingOptionsFieldsProps {
  options: TeachingOptions;
  hasFeedback: boolean;
  cardCount: number;
  onChange: (changes: Partial<TeachingOptions>) => void;
}

export function TeachingOptionsFields({
  options,
  hasFeedback,
  cardCount,
  onChange,
}: TeachingOptionsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const initialCardLimit = clamp(cardCount, MIN_CARD_LIMIT, INITIAL_CARD_LIMIT);
  return (
    <>
      <Section
        title={t('teaching.method')}
        footnote={hasFeedback ? undefined : t('teaching.needsFeedback')}
      >
        {hasFeedback && (
          <RadioGroup
            label={t('teaching.method')}
            options={TEACHING_METHODS.map((value) => ({
              value,
              label: t(`teaching.methods.${value}`),
              description: t(`teaching.methodDescriptions.${value}`),
            }))}
            value={options.method}
            onChange={(method) => onChange({ method })}
          />
        )}
        {options.method === 'showMe' && (
          <RowGroup>
            <DurationRow
              title={t('teaching.promptDelay')}
              description={t('teaching.promptDelayDescription')}
              range={PROMPT_DELAY_RANGE}
              value={options.promptDelayMs}
              onChange={(promptDelayMs) => onChange({ promptDelayMs })}
            />
          </RowGroup>
        )}
      </Section>
      <Section title={t('teaching.cardContent')}>
        <SegmentedControl
          label={t('teaching.cardContent')}
          options={CARD_CONTENTS.map((value) => ({
            value,
            label: t(`teaching.cardContents.${value}`),
          }))}
          value={options.cardContent}
          onChange={(cardContent) => onChange({ cardContent })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          title={t('teaching.limitCards')}
          description={t('teaching.limitCardsDescription')}
          value={options.cardLimit !== undefined}
          onChange={(isLimited) =>
            onChange({ cardLimit: isLimited ? initialCardLimit : undefined })
          }
        />
        {options.cardLimit !== undefined && (
          <StepperRow
            title={t('teaching.cardLimit')}
            range={{ min: MIN_CARD_LIMIT, max: cardCount, step: 1 }}
            formatValue={String}
            value={options.cardLimit}
            onChange={(cardLimit) => onChange({ cardLimit })}
          />
        )}
        <SwitchRow
          title={t('teaching.shuffleTargets')}
          description={t('teaching.shuffleTargetsDescription')}
          value={options.isTargetOrderShuffled}
          onChange={(isTargetOrderShuffled) => onChange({ isTargetOrderShuffled })}
        />
        <SwitchRow
          title={t('teaching.stars')}
          description={t('teaching.starsDescription')}
          value={options.progressStyle === 'stars'}
          onChange={(hasStars) => onChange({ progressStyle: hasStars ? 'stars' : 'numbers' })}
        />
      </RowGroup>
    </>
  );
}
