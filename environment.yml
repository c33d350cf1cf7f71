name: railside
channels:
  - conda-forge
dependencies:
  - nodejs=24
  - pnpm=10
  - postgresql=17
  - ffmpeg>=8
