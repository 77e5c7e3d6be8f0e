#!/bin/sh
# Synthesises the recording sounds with ffmpeg. They lie between 0.8 and 3.5 kHz, where a phone speaker is loud.
set -eu
cd "$(dirname "$0")"

# Arguments: file name, duration in seconds, and the sample value as an expression of the time t.
synthesise_sound() {
  ffmpeg -v error -y -f lavfi -i "aevalsrc='$3':s=22050:d=$2" \
    -af 'afade=d=0.003,areverse,afade=d=0.04,areverse' -bitexact "$1"
}

synthesise_sound countdown.wav 0.16 '0.75*sin(2*PI*880*t) + 0.2*sin(2*PI*1760*t)'
synthesise_sound start.wav 0.6 '0.75*sin(2*PI*1760*t) + 0.2*sin(2*PI*3520*t)'

# A ring bell, struck twice: inharmonic partials that decay from the latest strike, whose age is in register 0.
synthesise_sound stop.wav 1.2 'st(0, t - 0.22*gte(t, 0.22));
  exp(-4*ld(0)) * (0.5*sin(2*PI*1040*ld(0)) + 0.3*sin(2*PI*2090*ld(0)) + 0.15*sin(2*PI*2870*ld(0)))'
