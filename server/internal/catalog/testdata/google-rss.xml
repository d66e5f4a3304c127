<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0">
  <channel>
    <title>Laden</title>
    <link>https://shop.example/</link>
    <item>
      <g:id>A1</g:id>
      <title>Wanderstöcke Grat &amp; Gipfel</title>
      <description><![CDATA[<p>Leicht, faltbar.</p><p>Mit Korkgriff.</p>]]></description>
      <link>https://shop.example/a1?size=m&amp;copy=1</link>
      <g:image_link>https://shop.example/a1.png</g:image_link>
      <g:shipping><g:country>DE</g:country><g:price>4.90 EUR</g:price></g:shipping>
      <g:price>29.99 EUR</g:price>
      <g:availability>in_stock</g:availability>
    </item>
    <item>
      <g:id>A2</g:id>
      <g:title>Espressomaschine Café Größe M</g:title>
      <g:description>Zwei Brühkreise.</g:description>
      <g:link>https://shop.example/a2</g:link>
      <g:image_link>https://shop.example/a2.png</g:image_link>
      <g:price>1299.00 EUR</g:price>
      <g:availability>in stock</g:availability>
    </item>
    <item>
      <g:id>A3</g:id>
      <g:title>Die Insel der Uhrmacher, ab 8 Jahren</g:title>
      <g:description>Gebunden.</g:description>
      <g:link>https://shop.example/a3</g:link>
      <g:image_link>https://shop.example/a3.png</g:image_link>
      <g:price>15.00 EUR</g:price>
      <g:product_type>Kinderbücher</g:product_type>
    </item>
  </channel>
</rss>
