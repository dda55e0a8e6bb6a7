import type { TextRecognizer, TextScript } from '@/services/device/types';

const SAMPLE_LINES: Record<TextScript, string[]> = {
  chinese: ['今日菜单', '牛肉面 28元', '饺子 22元', '西红柿炒鸡蛋 18元', '绿茶 8元'],
  latin: ['Lunch menu', 'Beef noodles 9.50', 'Dumplings 7.00', 'Green tea 2.50'],
  japanese: ['本日のメニュー', 'ラーメン 900円', '緑茶 200円'],
  korean: ['오늘의 메뉴', '비빔밥 9,000원', '녹차 3,000원'],
  devanagari: ['आज का मेनू', 'दाल चावल ₹120', 'चाय ₹20'],
};
const THUMBNAIL_SIZE = 64;
const MIN_CONTRAST = 16;

async function isBlankImage(uri: string): Promise<boolean> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const context = new OffscreenCanvas(THUMBNAIL_SIZE, THUMBNAIL_SIZE).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const { data } = context.getImageData(0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const greens = data.filter((_, index) => index % 4 === 1);
  return Math.max(...greens) - Math.min(...greens) < MIN_CONTRAST;
}

/** ML Kit does not run in a browser: a blank image has no text, and any other is a sample menu. */
export const textRecognizer: TextRecognizer = {
  recognizeLines: async (uri, script) => ((await isBlankImage(uri)) ? [] : SAMPLE_LINES[script]),
};
