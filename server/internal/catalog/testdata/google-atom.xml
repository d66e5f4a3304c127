<?xml version="1.0"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="http://base.google.com/ns/1.0">
  <title>Laden</title>
  <entry>
    <id>tag:shop.example,2027:1</id>
    <g:id>A1</g:id>
    <title>Wanderstöcke Grat & Gipfel</title>
    <summary><p>Leicht, faltbar.<br>Mit Korkgriff.</p></summary>
    <link rel="enclosure" href="https://shop.example/a1.pdf"/>
    <link href="https://shop.example/a1?size=m&copy=1"/>
    <g:image_link>https://shop.example/a1.png</g:image_link>
    <g:price>29,99 EUR</g:price>
  </entry>
  <entry>
    <g:id>A2</g:id>
    <title>Espressomaschine Caf&eacute; Größe M</title>
    <summary>Zwei Brühkreise.</summary>
    <link rel="alternate" href="https://shop.example/a2"/>
    <g:image_link>https://shop.example/a2.png</g:image_link>
    <g:price>1.299,00 EUR</g:price>
  </entry>
  <entry>
    <g:id>A3</g:id>
    <title>Die Insel der Uhrmacher, ab 8 Jahren</title>
    <summary>Gebunden.</summary>
    <link href="https://shop.example/a3"/>
    <g:image_link>https://shop.example/a3.png</g:image_link>
    <g:price>15,00 EUR</g:price>
    <g:product_type>Kinderbücher</g:product_type>
  </entry>
</feed>
