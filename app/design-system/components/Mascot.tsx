import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette } from '../tokens/palette';

interface MascotProps {
  size: number;
  isSinging?: boolean;
}

/** The lark. It is drawn for the brand colour. */
export function Mascot({ size, isSinging = true }: MascotProps): ReactElement {
  const { amber100, amber400, blue100, blue900, red200, white } = palette;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path d="M44 118 8 96c-3 20 10 40 34 44z" fill={blue900} />
        <Path
          d="M104 44C92 30 76 24 62 28c6 12 16 20 30 24zM112 40c-4-14-12-24-26-28 0 14 6 26 16 34z"
          fill={blue900}
        />
        <Path
          d="M112 38c28 0 46 20 46 48v18c0 34-26 56-60 56s-60-20-60-48c0-14 12-20 22-28 10-22 24-46 52-46z"
          fill={white}
        />
        <Path d="M56 104c22-10 46-2 50 18-16 18-46 12-50-18z" fill={blue100} />
        <Circle cx={128} cy={72} r={7} fill={blue900} />
        <Circle cx={130.5} cy={69.5} r={2.2} fill={white} />
        <Circle cx={122} cy={92} r={8} fill={red200} />
        <Path
          d={isSinging ? 'm153 70 26-2-22 14 18 12-20-2z' : 'm154 72 24 10-23 9z'}
          fill={amber400}
          stroke={amber400}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {isSinging && (
          <Path
            d="M186 70c5 7 5 17 0 24"
            fill="none"
            stroke={blue900}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        <Path
          d="M26 166c26-12 52-10 74 2 22-12 48-14 74-2v20c-26-12-52-10-74 2-22-12-48-14-74-2z"
          fill={blue900}
        />
        <Path
          d="M34 160c24-10 46-8 66 4 20-12 42-14 66-4v15c-24-9-46-7-66 4-20-11-42-13-66-4z"
          fill={amber100}
        />
        <Path d="M100 164v15" stroke={blue900} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
