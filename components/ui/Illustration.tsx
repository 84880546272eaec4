import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { CATEGORY_COLORS } from '@/constants/categoryColors';

import { useTheme } from './theme';

const WIDTH_PT = 240;
const HEIGHT_PT = 172;
const { orange, blue, purple } = CATEGORY_COLORS;

const CARD_SHAPES = {
  circle: <Circle cx={0} cy={-8} r={14} fill={orange} />,
  triangle: <Path d="M0 -22 L15 5 H-15 Z" fill={blue} />,
  square: <Rect x={-13} y={-21} width={26} height={26} rx={5} fill={purple} />,
};

interface CardDrawingProps {
  shape: keyof typeof CARD_SHAPES;
  transform: string;
  isActive?: boolean;
}

function CardDrawing({ shape, transform, isActive }: CardDrawingProps): ReactNode {
  const { colors } = useTheme();
  const stroke = isActive ? colors.primary : colors.divider;
  return (
    <G transform={transform}>
      <Rect
        x={-29}
        y={-35}
        width={58}
        height={70}
        rx={10}
        fill={colors.surface}
        stroke={stroke}
        strokeWidth={3}
      />
      {CARD_SHAPES[shape]}
      <Rect x={-15} y={16} width={30} height={6} rx={3} fill={colors.divider} />
    </G>
  );
}

function SortingDrawing(): ReactNode {
  const { colors } = useTheme();
  const symbolProps = { fill: 'none', stroke: colors.imageBackground, strokeWidth: 4 };
  return (
    <>
      <CardDrawing shape="circle" transform="translate(58 102) rotate(-8) scale(0.8)" />
      <CardDrawing shape="triangle" transform="translate(182 102) rotate(8) scale(0.8)" />
      <Path d="M10 110 h100 v32 a16 16 0 0 1 -16 16 h-68 a16 16 0 0 1 -16 -16 Z" fill={orange} />
      <Path d="M130 110 h100 v32 a16 16 0 0 1 -16 16 h-68 a16 16 0 0 1 -16 -16 Z" fill={blue} />
      <Circle cx={60} cy={134} r={10} {...symbolProps} />
      <Path d="M180 124 L191 143 H169 Z" strokeLinejoin="round" {...symbolProps} />
      <Path
        d="M58 58 Q64 38 86 34"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <CardDrawing shape="circle" transform="translate(124 42) rotate(-10)" isActive />
    </>
  );
}

function CardsDrawing(): ReactNode {
  return (
    <>
      <CardDrawing shape="triangle" transform="translate(62 102) rotate(-14) scale(1.2)" />
      <CardDrawing shape="square" transform="translate(178 102) rotate(14) scale(1.2)" />
      <CardDrawing shape="circle" transform="translate(120 84) scale(1.4)" isActive />
    </>
  );
}

function SearchDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <CardDrawing shape="square" transform="translate(88 92) rotate(-10) scale(1.5)" />
      <Circle
        cx={150}
        cy={96}
        r={30}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={7}
      />
      <Path d="M173 119 L198 144" stroke={colors.primary} strokeWidth={10} strokeLinecap="round" />
    </>
  );
}

function ChartDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={40}
        y={28}
        width={160}
        height={124}
        rx={16}
        fill={colors.surface}
        stroke={colors.divider}
        strokeWidth={3}
      />
      <Rect x={64} y={100} width={28} height={32} rx={6} fill={orange} />
      <Rect x={106} y={76} width={28} height={56} rx={6} fill={blue} />
      <Rect x={148} y={50} width={28} height={82} rx={6} fill={colors.primary} />
    </>
  );
}

const DRAWINGS = {
  sorting: SortingDrawing,
  cards: CardsDrawing,
  search: SearchDrawing,
  chart: ChartDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={WIDTH_PT} height={HEIGHT_PT} viewBox={`0 0 ${WIDTH_PT} ${HEIGHT_PT}`}>
        <Ellipse cx={120} cy={161} rx={112} ry={8} fill={colors.fill} />
        <Drawing />
      </Svg>
    </View>
  );
}
