import { countDaysBetween, type CalendarDay } from '@carryfolio/contract/calendarDay';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const HEIGHT = 52;
const STROKE_WIDTH = 2;

interface Point {
  date: CalendarDay;
  balance: number;
}

/** Returns a step line and the area between that line and zero. */
function buildPaths(points: Point[], width: number): { line: string; area: string } {
  const firstDate = points[0]?.date ?? '';
  const dayCount = countDaysBetween(firstDate, points.at(-1)?.date ?? '') + 1;
  const balances = points.map((point) => point.balance);
  // A mostly Cr ledger is drawn upwards too, so that higher always means a larger balance.
  const sign = Math.max(...balances) >= -Math.min(...balances) ? 1 : -1;
  const values = [0, ...balances.map((balance) => balance * sign)];
  const top = Math.max(...values);
  const span = top - Math.min(...values) || 1;

  const toX = (date: CalendarDay) =>
    (((countDaysBetween(firstDate, date) + 0.5) / dayCount) * width).toFixed(1);
  const toY = (balance: number) =>
    (STROKE_WIDTH + ((top - balance * sign) / span) * (HEIGHT - 2 * STROKE_WIDTH)).toFixed(1);

  const closingByDate = new Map(points.map(({ date, balance }) => [date, balance]));
  const steps = [...closingByDate].map(([date, balance]) => `H${toX(date)}V${toY(balance)}`);
  const line = `M0 ${toY(balances[0] ?? 0)}${steps.join('')}H${width}`;
  return { line, area: `${line}V${toY(0)}H0Z` };
}

/** `points` must be in date order and not empty. */
export function BalanceLine({ points }: { points: Point[] }) {
  const { brand } = useColors();
  const [width, setWidth] = useState(0);
  const { line, area } = buildPaths(points, width);
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Path d={area} fill={brand} fillOpacity={0.13} />
        <Path
          d={line}
          fill="none"
          stroke={brand}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
