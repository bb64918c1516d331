#!/usr/bin/env bash
# Checks the syntax of every Swift file, and runs the tests of the Foundation-only packages.
# It needs an open-source Swift toolchain on PATH. Calls into Apple's frameworks are not type-checked.
set -euo pipefail
cd "$(dirname "$0")/.."

find_files() {
  find . \( -name node_modules -o -name .build -o -path ./ios -o -path ./tv/ios \) -prune -o -name "$1" -print
}

file_count=0
while read -r file; do
  swiftc -parse "$file"
  file_count=$((file_count + 1))
done < <(find_files '*.swift')
echo "Parsed $file_count Swift files"

while read -r manifest; do
  swift test --package-path "$(dirname "$manifest")" </dev/null
done < <(find_files Package.swift)
