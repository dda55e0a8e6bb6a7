import { useImperativeHandle, useLayoutEffect, useRef, type ComponentProps } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

import { useFontScale, type Display } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';
import { createStore } from '@/utils/store';

/** Stands in for the system's text size setting. `?fontScale=2` in the address sets it. */
export const fontScaleStore = createStore(
  Number(new URLSearchParams(location.search).get('fontScale') ?? 1),
);

const MIRRORED_ALIGNMENTS: Record<string, TextStyle['textAlign']> = {
  left: 'right',
  right: 'left',
};

/** A phone's multiline field grows with its text. */
const GROWING_STYLE = { fieldSizing: 'content' } as TextStyle;

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Scales and mirrors `style` as a phone does. react-native-web does neither. */
function usePhoneStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps) {
  const fontScale = useFontScale();
  const { isRtl } = useTheme();
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  if (scale === 1 && !isRtl) return style;

  const { fontSize, lineHeight, textAlign } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * scale },
    lineHeight !== undefined && { lineHeight: lineHeight * scale },
    isRtl && textAlign && { textAlign: MIRRORED_ALIGNMENTS[textAlign] ?? textAlign },
  ];
}

function shrinkToFit(element: HTMLElement, maxFontSize: number): void {
  let fontSize = maxFontSize;
  do element.style.fontSize = `${fontSize}px`;
  while (element.scrollWidth > element.clientWidth && --fontSize > 0);
}

/** Implements `adjustsFontSizeToFit` for one line of text. */
function FittedText({ ref, ...props }: ComponentProps<Display['Text']>) {
  const textRef = useRef<Text & HTMLElement>(null);
  useImperativeHandle(ref, () => textRef.current as Text);
  const { fontSize } = StyleSheet.flatten(props.style);
  useLayoutEffect(() => {
    const element = textRef.current;
    if (!element?.parentElement || !fontSize) return;
    const fitText = () => shrinkToFit(element, fontSize);
    const observer = new ResizeObserver(fitText);
    observer.observe(element.parentElement);
    document.fonts.addEventListener('loadingdone', fitText);
    return () => {
      observer.disconnect();
      document.fonts.removeEventListener('loadingdone', fitText);
    };
  });
  return <Text {...props} ref={textRef} />;
}

function BrowserText(props: ComponentProps<Display['Text']>) {
  const style = usePhoneStyle(props);
  const Component = props.adjustsFontSizeToFit ? FittedText : Text;
  return <Component {...props} style={style} />;
}

function BrowserTextInput(props: ComponentProps<Display['TextInput']>) {
  return <TextInput {...props} style={[usePhoneStyle(props), props.multiline && GROWING_STYLE]} />;
}

export const browserDisplay: Display = {
  Text: BrowserText,
  TextInput: BrowserTextInput,
  fontScale: fontScaleStore,
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
};
