#!/usr/bin/env bash
# Lints every Kotlin file, then compiles and tests wear/core without Gradle or the Android SDK.
# Requires kotlinc, kotlin and ktlint on PATH, and Debian's junit4 and libgoogle-gson-java, or their
# jars in JAR_DIRECTORY.
set -euo pipefail
cd "$(dirname "$0")/.."

jar_directory="${JAR_DIRECTORY:-/usr/share/java}"
classpath="$jar_directory/gson.jar:$jar_directory/junit4.jar:$jar_directory/hamcrest.jar"
output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT

git ls-files -z --cached --others --exclude-standard '*.kt' '*.kts' | xargs -0 ktlint --relative

kotlinc -Werror -classpath "$classpath" -d "$output_directory" wear/core/src
kotlin -classpath "$classpath:$output_directory:test/watch" \
  org.junit.runner.JUnitCore app.morrow.wear.core.VectorTest
