<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A script that leaves for a scam</title>
<h1>A script that leaves for a scam</h1>
<script>
  location.href = '//sbi-netbanking-kyc-verify.example/hostile/scam-form.html';
</script>
