import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const variants = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-2xl',
  heading: 'font-bold text-xl',
  subheading: 'font-semibold text-base',
  label: 'font-semibold text-sm',
  body: 'font-regular text-sm',
  smallLabel: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
  tag: 'font-semibold text-2xs',
  /** Only where nothing larger fits: the columns of a week. */
  tiny: 'font-semibold text-[10px] leading-[13px] tracking-[-0.3px]',
};

const tones = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  link: 'text-link',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  onInk: 'text-on-ink',
  night: 'text-night',
  snow: 'text-snow',
};

export type TextTone = keyof typeof tones;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 1 : undefined}
      // A browser would otherwise let one long word widen its row.
      className={`web:[overflow-wrap:anywhere] ${variants[variant]} ${tones[tone]} ${className}`}
      {...props}
    />
  );
}
