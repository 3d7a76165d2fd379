import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const SILHOUETTE = [
  'M0 131V100h22V58h10v42h8V82h4V32q0-6 5-8v-6h8v6q5 2 5 8v50h4v18h10V84q0-12 22-12t22 12v16h14V86h5V48h7V8h5v40h7v38h4v22h12V92h36V60h8v32h12v18h16V74q0-22 20-22t20 22v36h6V86h7V40h5V2h6v38h5v46h12v14h6V82h36v26h22v23z',
  'M40 44h26v2H40zM40 60h26v2H40zM60 70h148v2H60zM60 76h148v2H60zM134 56h28v2h-28zM298 56h28v2h-28zM298 70h28v2h-28z',
];

/** A refinery at sunset. Its base is the colour of the sign-in form below it. */
export function Skyline({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 390 130"
      preserveAspectRatio="xMidYMax slice"
      style={{ marginBottom: -1 }}
    >
      <Circle cx={290} cy={82} r={54} fill={colors.sun} />
      {SILHOUETTE.map((path) => (
        <Path key={path} d={path} fill={colors.silhouette} />
      ))}
    </Svg>
  );
}
