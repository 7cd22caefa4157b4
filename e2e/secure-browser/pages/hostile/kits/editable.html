<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Continue</title>
<style>
  div {
    border: 1px solid;
    min-height: 2em;
  }
  div:empty::before {
    content: 'Password';
  }
</style>
<div id="secret" contenteditable></div>
