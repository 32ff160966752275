import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '../../theme';

type Props = ViewProps & { name: keyof typeof gradients };

export function Gradient({ name, ...viewProps }: Props): ReactNode {
  return (
    <LinearGradient
      {...gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
