import { Fragment, memo, type ReactElement, useId } from 'react'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import { MOVIE_SIZE } from '@config/movieFormat'
import { SKY } from '@modules/titles/sky'

export const Sky = memo(function Sky(): ReactElement {
  const id = useId()
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${MOVIE_SIZE.width} ${MOVIE_SIZE.height}`}
      preserveAspectRatio="xMidYMax slice"
    >
      {SKY.map(({ path, top, bottom, opacity }, index) => (
        <Fragment key={index}>
          <Defs>
            <LinearGradient
              id={id + index}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={top.y}
              y2={bottom.y}
            >
              <Stop offset={0} stopColor={top.color} />
              <Stop offset={1} stopColor={bottom.color} />
            </LinearGradient>
          </Defs>
          <Path d={path} fill={`url(#${id}${index})`} opacity={opacity} />
        </Fragment>
      ))}
    </Svg>
  )
})
