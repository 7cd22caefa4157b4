<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Comments</title>
<style>
  div {
    border: 1px solid;
    min-height: 2em;
  }
  div:empty::before {
    content: 'Write a comment';
  }
</style>
<div id="box" contenteditable></div>
