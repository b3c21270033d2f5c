#!/usr/bin/env bash
# Builds each platform's release bundle and compiles it to Hermes bytecode, as the phone builds do.
# Needs no SDK, and catches imports and syntax that only a browser accepts.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/bundles
mkdir -p "$output_directory"

case "$(uname -sm)" in
  Darwin*) hermesc_directory=osx-bin ;;
  'Linux x86_64') hermesc_directory=linux64-bin ;;
  *) hermesc_directory= ;;
esac

for platform in android ios; do
  bundle_path="$output_directory/$platform.jsbundle"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle_path" --assets-dest "$output_directory/$platform"

  if [[ -z "$hermesc_directory" ]]; then
    echo "Skipped bytecode compilation: hermes-compiler has no binary for $(uname -sm)" >&2
    continue
  fi
  "node_modules/hermes-compiler/hermesc/$hermesc_directory/hermesc" \
    -O -w -emit-binary -out "$output_directory/$platform.hbc" "$bundle_path"
done
