#!/usr/bin/env bash
# Rewrites the recordings in this directory. Needs espeak-ng and sox.
set -euo pipefail
cd "$(dirname "$0")"

synthesize_recording() {
  local output_file=$1 pinyin=$2 effects=("${@:3}")
  espeak-ng -v cmn-latn-pinyin+f3 -s 130 --stdout "$pinyin" |
    sox -R -t wav - -r 16000 -b 16 -c 1 "$output_file" gain -6 pad 0.4 0.3 "${effects[@]}"
}

# eSpeak NG barely raises a final tone 2, so the last syllable is bent up by 700 cents.
synthesize_recording tea.wav 'wo2 xiang3 he1 cha2' bend -f 80 1.75,700,0.45
synthesize_recording tea-falling-tone.wav 'wo2 xiang3 he1 cha4'
synthesize_recording study.wav 'wo2 xi3 huan5 xue2 xi2 zhong1 wen2'
