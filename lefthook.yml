pre-commit:
  parallel: true
  commands:
    lint:
      glob: '*.{js,mjs,ts,tsx}'
      run: npx eslint --max-warnings 0 {staged_files}
    format:
      run: npx prettier --check --ignore-unknown {staged_files}
