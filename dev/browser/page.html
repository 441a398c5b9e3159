<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Staffroom</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/build/{build}/main.css" />
    </head>
    <body>
        <div id="phone"></div>
        <aside id="panel" aria-label="Developer panel"></aside>
        <script src="/build/{build}/main.js"></script>
    </body>
</html>
