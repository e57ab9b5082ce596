<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Back to Quadhop</title>
</html>
